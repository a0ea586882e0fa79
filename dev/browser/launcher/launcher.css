body {
  background: #111;
  color: #fff;
  font:
    14px/1.45 system-ui,
    sans-serif;
}

main {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px 0;
}

iframe {
  box-sizing: border-box;
  width: min(406px, 100vw);
  height: min(860px, 100vh - 32px);
  border: 8px solid #333;
  border-radius: 32px;
}

aside {
  width: min(420px, 100vw - 32px);
}

h1,
h2 {
  margin: 20px 0 6px;
}

h2 {
  font-size: 16px;
}

a {
  color: #81b0ff;
}

p,
small {
  color: #aaa;
}

ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

li,
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 6px 0;
  border-bottom: 1px solid #333;
  white-space: pre-line;
}

code {
  user-select: all;
}

button,
select {
  padding: 6px 10px;
  border: 1px solid #777;
  border-radius: 8px;
  background: #2a2a2a;
  color: inherit;
  font: inherit;
}
