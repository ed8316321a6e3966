export const MIN_TAKE_DURATION_SEC = 60;
export const MAX_TAKE_DURATION_SEC = 120;
export const CHECK_IN_INTERVAL = 5;
export const MIN_CUSTOM_PROMPT_LENGTH = 10;
export const MAX_CUSTOM_PROMPT_LENGTH = 200;
