import { enlargeFocus } from './framing';

const focus = { x: 500, y: 500, scale: 1 };

describe('enlargeFocus', () => {
  it('grows downwards from an ornament above', () => {
    expect(enlargeFocus({ focus, bodyAreas: ['head'] }, 1.5)).toEqual({ x: 500, y: 635, scale: 1.5 });
  });

  it('grows upwards from an ornament below', () => {
    expect(enlargeFocus({ focus, bodyAreas: ['stomach'] }, 1.5)).toEqual({ x: 500, y: 365, scale: 1.5 });
  });

  it('keeps its scale between ornaments above and below', () => {
    expect(enlargeFocus({ focus, bodyAreas: ['throat', 'stomach'] }, 1.5).scale).toBe(1);
  });

  it('keeps its scale inside the halo', () => {
    expect(enlargeFocus({ focus, bodyAreas: ['chest'] }, 1.5).scale).toBe(1);
  });
});
