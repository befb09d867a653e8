import { useLayoutEffect, useRef, useState } from 'react';
import { PREVIEW_BACKGROUND } from '../../documents/pdf/html';
import { MAX_FIT, type PagesViewProps } from './pagesViewProps';

// The padding lets the last page scroll clear of the zoom buttons.
const DESK = {
  flex: '1 1 0',
  overflow: 'auto scroll',
  paddingBottom: 56,
  background: PREVIEW_BACKGROUND,
};
const STATIC_DESK = {
  ...DESK,
  overflow: 'hidden',
  paddingBottom: 0,
  pointerEvents: 'none',
} as const;

export function PagesView({ pages, label, testID, isStatic, zoom = 1 }: PagesViewProps) {
  const desk = useRef<HTMLDivElement>(null);
  const [room, setRoom] = useState(0);

  useLayoutEffect(() => {
    const observer = new ResizeObserver(() => setRoom(desk.current?.clientWidth ?? 0));
    if (desk.current) observer.observe(desk.current);
    return () => observer.disconnect();
  }, []);

  // The frame is as large as all its sheets, so the desk scrolls, and a new page keeps the place.
  const { screenWidth: width, screenHeight: height } = pages;
  const scale = Math.min(room / width, MAX_FIT) * zoom;
  return (
    <div
      ref={desk}
      role="group"
      aria-label={label}
      tabIndex={isStatic ? undefined : 0}
      style={isStatic ? STATIC_DESK : DESK}
    >
      <div
        style={{ width: width * scale, height: height * scale, margin: 'auto', overflow: 'clip' }}
      >
        <iframe
          data-testid={testID}
          title={label}
          tabIndex={isStatic ? -1 : undefined}
          sandbox="allow-same-origin"
          srcDoc={pages.html}
          style={{ width, height, border: 0, transform: `scale(${scale})`, transformOrigin: '0 0' }}
        />
      </div>
    </div>
  );
}
