import type { FigureName, FigureScope } from '@journal/core/insights';
import { router } from 'expo-router';

export function openFigure(name: FigureName, scope: FigureScope = {}): void {
  router.push({ pathname: '/insights/figure', params: { name, ...scope } });
}
