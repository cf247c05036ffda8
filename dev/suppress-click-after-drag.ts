const MAX_CLICK_DISTANCE = 10;

/** On a phone a drag cancels a press. A browser still clicks a view that moved with the mouse. */
export function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  window.addEventListener("pointerdown", ({ x, y }) => (start = { x, y }), { capture: true });
  window.addEventListener(
    "click",
    (event) => {
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (event.pointerType === "mouse" && distance > MAX_CLICK_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
