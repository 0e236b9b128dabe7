@import '../fonts.css';

:root {
  --card: light-dark(#ffffff, #222226);
  --inset: light-dark(#f0f0f2, #161618);
  --border: light-dark(#dcdce1, #3a3a41);
  --secondary-text: light-dark(#5b5b63, #a9a9b2);
  --primary-text: light-dark(#0057db, #8fb4ff);
  --primary-tint: light-dark(#e6effe, #12233f);
  color-scheme: light dark;
  background: light-dark(#e9eaee, #161618);
  color: light-dark(#18181b, #fafafa);
  font: 13px/18px PlusJakartaSans-Medium;
  font-synthesis: none;
  text-rendering: geometricPrecision;
}

body,
h1,
h2,
p {
  margin: 0;
}

main {
  display: flex;
  align-items: flex-start;
  gap: 32px;
  max-width: 1500px;
  margin: auto;
  padding: 22px 28px;
}

.phone {
  position: sticky;
  top: 22px;
  flex: none;
  overflow: clip;
  border: 10px solid #050506;
  border-radius: 52px;
  background: #050506;
  box-shadow:
    0 0 0 1.5px #52525b,
    0 16px 40px #00000033;
}

.phone[data-size='small'] {
  border-radius: 22px;
}

.phone iframe {
  display: block;
  border: 0;
  transform-origin: top left;
}

.phone iframe[inert] {
  opacity: 0.3;
}

aside {
  flex: 1;
  min-width: 0;
}

h1 {
  font: 22px/30px PlusJakartaSans-Bold;
}

h2 {
  font: 15px/20px PlusJakartaSans-Bold;
}

p {
  color: var(--secondary-text);
  font: 12px/17px PlusJakartaSans-Regular;
  overflow-wrap: anywhere;
}

strong {
  font-family: PlusJakartaSans-Bold;
}

[role='alert'] {
  color: light-dark(#c01d43, #ff7d99);
  font-family: PlusJakartaSans-SemiBold;
}

.sections {
  margin-top: 14px;
  columns: 304px;
  column-gap: 12px;
}

section,
.stack {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

section {
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 16px;
  background: var(--card);
  break-inside: avoid;
}

@media (max-width: 760px) {
  main {
    flex-direction: column;
    align-items: center;
    padding-inline: 8px;
  }

  .phone {
    position: static;
  }
}
