// On a phone, a tap never takes the focus from a text field. A gun in mid-read depends on that.
document.addEventListener("mousedown", (event) => {
  if (!event.target.closest("input, textarea")) event.preventDefault();
});
