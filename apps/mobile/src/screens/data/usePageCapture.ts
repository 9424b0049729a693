import type { VisibleBlock } from '@journal/formats/export';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

import { capturePicture } from '@/lib/sharing/capturePicture';

interface PageCapture {
  picture: RefObject<HostInstance | null>;
  /** The page on show, counted from 1. */
  number: number;
  show(number: number): void;
  /** Shows a page and gives its picture's address. Rejects if the sheet closes first. */
  capture(number: number): Promise<string>;
  onLayout(): void;
  onPhotoSettled(index: number): void;
}

const pageAt = (number: number): { number: number; laidOut: boolean; settled: number[] } => ({
  number,
  laidOut: false,
  settled: [],
});

/** Only a view that is on screen can be captured, so pages are drawn one at a time. */
export function usePageCapture(pages: VisibleBlock[][]): PageCapture {
  const picture = useRef<HostInstance>(null);
  const [page, setPage] = useState(pageAt(1));
  const waiting = useRef<{ number: number; resolve(): void; reject(error: Error): void }>(null);
  const closed = useRef(false);
  const blocks = pages[page.number - 1] ?? [];
  const drawn =
    page.laidOut && blocks.every(({ kind }, index) => kind !== 'photo' || page.settled.includes(index));

  useEffect(() => {
    if (drawn && waiting.current?.number === page.number) waiting.current.resolve();
  }, [drawn, page]);
  useEffect(() => {
    closed.current = false;
    return () => {
      closed.current = true;
      waiting.current?.reject(new Error('The sheet was closed'));
    };
  }, []);

  const show = (number: number): void =>
    setPage((shown) => (shown.number === number ? { ...shown } : pageAt(number)));

  async function capture(number: number): Promise<string> {
    if (closed.current) throw new Error('The sheet was closed');
    await new Promise<void>((resolve, reject) => {
      waiting.current = { number, resolve, reject };
      show(number);
    });
    return capturePicture(picture);
  }

  return {
    picture,
    number: page.number,
    show,
    capture,
    onLayout: () => setPage((shown) => ({ ...shown, laidOut: true })),
    onPhotoSettled: (index) => setPage((shown) => ({ ...shown, settled: [...shown.settled, index] })),
  };
}
