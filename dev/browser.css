/* The web stack hides covered screens with display: none, which makes a recycling list measure its
   rows as 0 and lose its position. A phone keeps covered screens laid out, and so does this. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Tailwind's reset gives an empty field a low-contrast text colour, which axe reports. */
#root :is(input, textarea):placeholder-shown {
  color: var(--text);
}

/* A phone's multiline input grows with its text. */
#root textarea {
  field-sizing: content;
}
