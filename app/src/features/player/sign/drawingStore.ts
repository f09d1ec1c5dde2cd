import type { Point } from '@lanyard/domain/entities/signature';
import { createStore } from 'zustand/vanilla';

interface Drawing {
  strokes: Point[][];
  /** The points since the finger touched down. */
  activeStroke: Point[];
  canvasSize: { width: number; height: number };
  addPoint(point: Point): void;
  endStroke(): void;
  clear(): void;
}

/** A store, so that a touch sample renders only the active stroke and not the screen. */
export function createDrawingStore() {
  return createStore<Drawing>((set) => ({
    strokes: [],
    activeStroke: [],
    canvasSize: { width: 0, height: 0 },
    addPoint: ({ x, y }) => set(({ activeStroke }) => ({ activeStroke: [...activeStroke, { x, y }] })),
    endStroke: () =>
      set(({ strokes, activeStroke }) => ({ strokes: [...strokes, activeStroke], activeStroke: [] })),
    clear: () => set({ strokes: [], activeStroke: [] }),
  }));
}

export type DrawingStore = ReturnType<typeof createDrawingStore>;
