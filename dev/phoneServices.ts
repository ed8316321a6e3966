// Metro's dev server cannot serve a dynamic import of a file outside the project root, dev/.
export { createPhoneServices } from '@/platform/createPhoneServices';
