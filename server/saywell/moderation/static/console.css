@font-face { font-family: Inter; src: url("../fonts/inter.ttf"); font-weight: 100 900; font-display: swap; }
@font-face { font-family: Fraunces; src: url("../fonts/fraunces.ttf"); font-weight: 100 900; font-display: swap; }

/* The colour, space and radius tokens are those of the app's theme. */
:root {
  color-scheme: light dark;
  --background: #f5f7fa;
  --surface: #ffffff;
  --text: #11181c;
  --text-muted: #5b6570;
  --border: #e5e8ec;
  --track: #d5dce6;
  --primary: #2b66c9;
  --on-primary: #ffffff;
  --primary-tint: #ecf3ff;
  --graphic: #4a86e8;
  --accent: #8a5a00;
  --accent-tint: #fff3d6;
  --success: #24734a;
  --success-tint: #e5f5eb;
  --danger: #c22b2b;
  --danger-tint: #fdecec;
  --serif: Fraunces, Georgia, serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #151718;
    --surface: #1e2324;
    --text: #ecedee;
    --text-muted: #9ba1a6;
    --border: #2c3335;
    --track: #394245;
    --primary: #64b5f6;
    --on-primary: #0b1b30;
    --primary-tint: #1a2b3d;
    --graphic: #64b5f6;
    --accent: #ffc65c;
    --accent-tint: #352a12;
    --success: #7bd3a0;
    --success-tint: #1a3126;
    --danger: #ff8a85;
    --danger-tint: #3a1f1f;
  }
}

* { box-sizing: border-box; margin: 0; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

body {
  background: var(--background);
  color: var(--text);
  font: 1rem/1.45 Inter, system-ui, sans-serif;
  overflow-wrap: break-word;
}

h1 { font-size: 2rem; line-height: 1.25; letter-spacing: -0.02em; }
h2 { font-size: 1.0625rem; font-weight: 600; }
button, input { font: inherit; }
.muted { color: var(--text-muted); font-size: 0.875rem; }
.quote { font: 500 1.125rem/1.4 var(--serif); }
.column { max-width: 48rem; margin-inline: auto; padding-inline: 16px; }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.row > .end { margin-left: auto; }
main.column { padding-block: 32px; }
.page-heading { margin-bottom: 12px; }

.masthead { background: var(--surface); border-bottom: 1px solid var(--border); }
.masthead .row { min-height: 64px; }
.brand { font: 600 1.375rem var(--serif); }
.masthead nav { display: flex; gap: 0 24px; flex-wrap: wrap; }
.masthead nav a {
  display: flex; align-items: center; gap: 8px; min-height: 44px;
  border-bottom: 2px solid transparent;
  color: var(--text-muted); font-weight: 600; font-size: 0.9375rem; text-decoration: none;
}
.masthead nav a:hover { color: var(--text); }
.masthead nav a[aria-current] { color: var(--primary); border-color: var(--primary); }

.card { background: var(--surface); border-radius: 16px; padding: 20px; box-shadow: 0 1px 3px #0000000f; }
.card-actions { border-top: 1px solid var(--border); padding-top: 16px; margin-top: 4px; }

.chip, .notice, .button { background: var(--tone-tint); color: var(--tone); }
.chip { border-radius: 999px; padding: 2px 10px; font-size: 0.8125rem; font-weight: 600; }
.notice { border-radius: 12px; padding: 12px 16px; font-weight: 500; }
.button {
  display: inline-flex; align-items: center; justify-content: center;
  min-height: 44px; padding: 0 20px; border: 0; border-radius: 12px;
  font-weight: 600; text-decoration: none; cursor: pointer;
}
.button:hover { filter: brightness(0.96); }
.button:active { opacity: 0.7; }

.primary { --tone: var(--primary); --tone-tint: var(--primary-tint); }
.accent { --tone: var(--accent); --tone-tint: var(--accent-tint); }
.success { --tone: var(--success); --tone-tint: var(--success-tint); }
.danger { --tone: var(--danger); --tone-tint: var(--danger-tint); }
.neutral { --tone: var(--text-muted); --tone-tint: var(--background); }
.filled { --tone: var(--on-primary); --tone-tint: var(--primary); }

.confirmation {
  margin: auto; width: min(24rem, 100% - 32px); padding: 24px;
  border: 1px solid var(--border); border-radius: 24px;
  background: var(--surface); color: var(--text); pointer-events: auto;
}
.confirmation::backdrop { background: #00000080; }
/* A popover is not modal: without this, a click on its backdrop reaches the button underneath. */
body:has(:popover-open) { pointer-events: none; }

.player { display: flex; align-items: center; gap: 12px; }
.player button { flex: none; width: 48px; height: 48px; padding: 0; border-radius: 50%; }
.player button svg { width: 20px; fill: currentColor; }
.player.playing .play-icon, .player:not(.playing) .pause-icon { display: none; }
.player output { font-variant-numeric: tabular-nums; }
.waveform { position: relative; flex: 1; height: 48px; border-radius: 4px; }
.waveform > * { position: absolute; inset: 0; width: 100%; height: 100%; }
.waveform svg { stroke: var(--track); stroke-width: clamp(2px, 0.5vw, 4px); stroke-linecap: round; }
.waveform path { vector-effect: non-scaling-stroke; }
.waveform .played { stroke: var(--graphic); clip-path: inset(0 calc(100% - var(--progress, 0%)) 0 0); }
.waveform input { opacity: 0; cursor: pointer; }
.waveform:has(:focus-visible) { outline: 2px solid var(--primary); outline-offset: 2px; }

.reflection dt { color: var(--primary); font-size: 0.8125rem; font-weight: 600; }
.reflection dd { white-space: pre-line; }

.log { list-style: none; padding-block: 4px; }
.log li { padding-block: 12px; }
.log li + li { border-top: 1px solid var(--border); }

.message { justify-items: center; padding: 64px 16px; text-align: center; }
.message .quote { font-size: 1.5rem; }
.sign-in { max-width: 24rem; width: 100%; margin-inline: auto; }
.sign-in .message { padding: 48px 0 12px; }
.sign-in h1 { font-family: var(--serif); font-weight: 600; }
.sign-in .button { min-height: 52px; margin-top: 8px; }
.field { gap: 4px; }
.field label { font-size: 0.8125rem; font-weight: 600; }
.field input {
  min-height: 48px; padding: 0 12px; border: 1px solid var(--text-muted); border-radius: 12px;
  background: var(--surface); color: var(--text);
}
.field-error { color: var(--danger); font-size: 0.875rem; }

@media (max-width: 30rem) {
  h1 { font-size: 1.625rem; }
  .card { padding-inline: 16px; }
  .card-actions .button { padding-inline: 12px; font-size: 0.875rem; }
  .masthead nav { justify-content: space-between; gap: 0 8px; }
  .masthead nav a { gap: 4px; font-size: 0.8125rem; }
  .masthead nav .chip { padding-inline: 7px; }
}
