/* The router makes covered screens and the other tabs inert. Hidden too, they are neither painted nor found. */
[inert] {
  visibility: hidden;
}

/* Out of the layout, a list would measure its rows as 0 high and draw them all to fill the view. */
[inert][style*='display: none'] {
  display: flex !important;
}
