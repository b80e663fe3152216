html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

/* The rules below make the browser behave as the phone does. */

/* A text's first letter decides its word order, and the layout's direction decides its alignment. */
#root .text-left {
  text-align: -webkit-match-parent;
}

button {
  text-align: start;
}

#root .text-right {
  direction: inherit;
  text-align: end;
}

/* A text field shows focus with its own border. */
input {
  outline: none;
}

* {
  scrollbar-width: none;
}
