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

/* A covered screen keeps its layout. A list that measured its rows as 0 high would render all of them. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A text field shows focus with its own border. */
input {
  outline: none;
}

* {
  scrollbar-width: none;
}
