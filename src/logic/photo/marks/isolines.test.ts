import { getBounds, getSignedArea } from '../../geometry/polygon';

import { findBlobs } from './blobs';
import { traceIsolines } from './isolines';

/** `rows` are digits, including the frame. */
function traceFirstBlob(rows: string[], level: number) {
  const field = { stride: rows.length, values: Float32Array.from(rows.join(''), Number), level };
  return traceIsolines(field, findBlobs(field)[0].cells);
}

it('places the outline where the field crosses the level between two cells', () => {
  const [ring] = traceFirstBlob(['000', '040', '000'], 3);

  expect(getBounds(ring)).toEqual({ left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 });
});

it('traces a hole in the opposite direction', () => {
  expect(traceFirstBlob(['00000', '02220', '02020', '02220', '00000'], 1).map(getSignedArea)).toEqual([8.5, -0.5]);
});

it('keeps apart cells that touch only at a corner', () => {
  expect(traceFirstBlob(['0000', '0200', '0020', '0000'], 1).map(getSignedArea)).toEqual([0.5]);
});
