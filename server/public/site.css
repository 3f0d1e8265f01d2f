@font-face {
  font-family: Lexend;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Lexend_700Bold.ttf');
}

@font-face {
  font-family: Lexend;
  font-weight: 900;
  font-display: swap;
  src: url('fonts/Lexend_900Black.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 500;
  font-display: swap;
  src: url('fonts/PlusJakartaSans_500Medium.ttf');
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--ink);
  font:
    500 1rem/1.5 'Plus Jakarta Sans',
    sans-serif;
  overflow-wrap: break-word;
}

header {
  padding: 40px 20px 72px;
  background: linear-gradient(var(--rust), var(--rustDark));
  color: var(--white);
  text-align: center;
  text-wrap: balance;
}

header p {
  margin: 0;
}

.brand {
  font:
    900 2.25rem/1.25 Lexend,
    sans-serif;
}

main,
footer {
  max-width: 640px;
  margin: 0 auto;
  padding: 0 24px 32px;
}

main {
  margin-top: -40px;
  padding-top: 32px;
  border-radius: 40px 40px 0 0;
  background: var(--page);
}

footer {
  color: var(--softInk);
  font-size: 0.875rem;
}

footer nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
  border-top: 2px solid var(--cream4);
}

footer a {
  padding: 12px 0;
}

h1 {
  margin: 0 0 16px;
  font:
    900 1.75rem/1.2 Lexend,
    sans-serif;
}

h2 {
  margin: 32px 0 8px;
  font:
    700 1.25rem/1.3 Lexend,
    sans-serif;
}

p,
ul {
  margin: 0 0 16px;
}

ul {
  padding-inline-start: 20px;
}

a {
  color: var(--rust);
}

:focus-visible {
  outline: 3px solid var(--blue);
  outline-offset: 2px;
}

.card {
  margin: 20px 0;
  padding: 20px;
  border: 2px solid var(--edge, var(--tan));
  border-radius: 24px;
  background: var(--face, var(--cream1));
}

.card > :first-child {
  margin-top: 0;
}

.card > :last-child {
  margin-bottom: 0;
}

.key {
  display: block;
  width: 100%;
  margin: 16px 0;
  padding: 16px;
  border: 2px solid var(--edge, var(--tan));
  border-bottom-width: 6px;
  border-radius: 16px;
  background: var(--face, var(--white));
  color: var(--ink);
  font:
    700 1rem/1.4 Lexend,
    sans-serif;
  letter-spacing: 1.2px;
  text-align: center;
  text-decoration: none;
  text-transform: uppercase;
  cursor: pointer;
}

.key:active {
  transform: translateY(4px);
}

.key:disabled {
  opacity: 0.6;
  cursor: progress;
}

.rust {
  --face: var(--rust);
  --edge: var(--rustDark);
  color: var(--white);
}

.red {
  --face: var(--red);
  --edge: var(--redDark);
  color: var(--white);
}

.right {
  --face: var(--greenTint);
  --edge: var(--green);
  color: var(--greenDark);
}

.wrong {
  --face: var(--redTint);
  --edge: var(--red);
  color: var(--redDark);
}
