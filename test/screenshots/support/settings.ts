import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/screenshots');

/** The bundle is built with this fixed host, which Chromium maps to each run's free port. */
export const API_HOST = 'api.localhost';

const DEFAULT_WIDTH = 390;
export const WIDTHS = process.env.WIDTHS?.split(',').map(Number) ?? [DEFAULT_WIDTH];
export const COLOR_SCHEMES = ['light', 'dark'] as const;

const HEIGHTS_BY_WIDTH: Record<number, number> = { 320: 640, 430: 932 };
const DEFAULT_HEIGHT = 844;

export function getViewport(width = DEFAULT_WIDTH): { width: number; height: number } {
  return { width, height: HEIGHTS_BY_WIDTH[width] ?? DEFAULT_HEIGHT };
}
