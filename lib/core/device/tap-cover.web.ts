import type { TapSpot } from './tap-cover';

let uncover: (() => void) | undefined;

function coverOver({ x, y, reach }: TapSpot): HTMLElement {
  const cover = document.createElement('div');
  const side = `${2 * reach}px`;
  const place = { left: `${x - reach}px`, top: `${y - reach}px`, width: side, height: side };
  Object.assign(cover.style, { position: 'fixed', zIndex: '2147483647', ...place });
  // A press on it would take the focus from a field.
  cover.onmousedown = (event) => event.preventDefault();
  return cover;
}

/** Once the tapped control has left the spot or changed its name, keeps taps from whatever is there now. */
export function coverOnceMoved(control: HTMLElement, spot: TapSpot): void {
  uncover?.();
  const name = control.getAttribute('aria-label');
  const cover = coverOver(spot);
  let frame = requestAnimationFrame(function watch() {
    if (performance.now() >= spot.until) return cover.remove();
    const isThere = (): boolean =>
      control.contains(document.elementFromPoint(spot.x, spot.y)) &&
      control.getAttribute('aria-label') === name;
    if (!cover.isConnected && !isThere()) document.body.append(cover);
    frame = requestAnimationFrame(watch);
  });
  uncover = () => {
    cancelAnimationFrame(frame);
    cover.remove();
  };
}
