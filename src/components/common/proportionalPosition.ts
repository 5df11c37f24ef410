import type { ViewStyle } from 'react-native';

import type { Rectangle, Size } from '../../types/geometry';

/** Positions a view over `bounds` of a drawing that has `drawingSize` and is scaled to fill the view's parent. */
export function getProportionalPosition(bounds: Rectangle, drawingSize: Size): ViewStyle {
  return {
    position: 'absolute',
    left: `${(100 * bounds.x) / drawingSize.width}%`,
    top: `${(100 * bounds.y) / drawingSize.height}%`,
    width: `${(100 * bounds.width) / drawingSize.width}%`,
    height: `${(100 * bounds.height) / drawingSize.height}%`,
  };
}
