/** A list recycles its rows, so their order on screen can differ from their order in the DOM. */
export const listPlatesFromTop = (rows) =>
  rows.evaluateAll((elements) =>
    elements
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map((element) => element.innerText.split('\n')[0]),
  );
