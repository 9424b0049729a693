import type { Hex } from '../widgetView';

export function envelopeSvg(paper: Hex, fold: Hex, wax: Hex | null): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 34">
    <rect width="48" height="34" rx="4" fill="${paper}"/>
    <path d="M2 3L24 20L46 3" fill="none" stroke="${fold}" stroke-width="2.5"/>
    ${wax ? `<circle cx="24" cy="19" r="7" fill="${wax}"/>` : ''}
  </svg>`;
}
