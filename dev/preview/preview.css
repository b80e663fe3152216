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

/* Text follows the layout's direction, and left and right alignment swap with it. */
#root [dir='auto'] {
  direction: inherit;
}

#root .text-left {
  text-align: start;
}

#root .text-right {
  text-align: end;
}

/* A text field shows focus with its own border. */
input {
  outline: none;
}

* {
  scrollbar-width: none;
}
