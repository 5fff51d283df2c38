/* The app's frame loads this file too, so every selector starts with a class of the panel. */

.panel-page {
  display: flex;
  flex: 1;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 20px;
  overflow-y: auto;
  background: var(--background);
  color: var(--text);
  color-scheme: light dark;
  font:
    13px/1.35 Inter_400Regular,
    sans-serif;
}

.panel-page :where(button, textarea) {
  border: none;
  color: inherit;
  font: inherit;
}

.panel-page :is(:focus-visible, .panel-option:has(:focus-visible)) {
  outline: 2px solid var(--info);
  outline-offset: 1px;
}

.panel-sections {
  flex: 0 1 712px;
  columns: 330px;
  column-gap: 12px;
}

.panel-sections h1 {
  column-span: all;
  margin: 4px 0 12px;
  font:
    20px Inter_600SemiBold,
    sans-serif;
}

.panel-section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px 14px;
  border-radius: 10px;
  background: var(--surface);
  break-inside: avoid;
}

.panel-section h2 {
  margin: 0;
  color: var(--textMuted);
  font:
    12px IBMPlexMono_400Regular,
    monospace;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.panel-section p,
.panel-row-label,
.panel-login span {
  width: 100%;
  margin: 0;
  color: var(--textMuted);
  font-size: 12px;
}

.panel-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel-option,
.panel-row textarea {
  position: relative;
  padding: 8px 10px;
  border-radius: 6px;
  background: var(--surfaceInset);
}

.panel-row textarea {
  flex: 1;
  resize: vertical;
}

.panel-option input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: inherit;
}

.panel-login {
  display: grid;
  width: calc(100% + 12px);
  margin-inline: -6px;
  padding: 4px 6px;
  border-radius: 6px;
  background: none;
  text-align: left;
}

.panel-login code {
  font-family: IBMPlexMono_400Regular, monospace;
}

.panel-option:hover,
.panel-login:hover {
  background: var(--infoContainer);
  cursor: pointer;
}

.panel-option:is(:active, :has(:checked)) {
  background: var(--primary);
  color: var(--onPrimary);
}

.phone-frame {
  position: sticky;
  top: 0;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 56px);
  overflow: hidden;
  border: 8px solid var(--textMuted);
  border-radius: 26px;
}

.phone-frame iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: none;
}

.phone-home-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  gap: 12px;
  background: var(--surface);
  font-size: 15px;
}

.phone-frame .phone-banner {
  position: absolute;
  inset: 10px 10px auto;
  display: grid;
  gap: 2px;
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--primary);
  color: var(--onPrimary);
  text-align: left;
  animation: phone-banner-exit 200ms 6s forwards;
}

.phone-banner strong {
  font:
    15px Inter_600SemiBold,
    sans-serif;
}

@keyframes phone-banner-exit {
  to {
    opacity: 0;
    visibility: hidden;
  }
}
