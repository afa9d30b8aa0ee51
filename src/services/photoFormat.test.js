import { fitPhotoSize } from './photoFormat';

test.each([
  ['scales a landscape photo by its width', [4032, 3024], { width: 640, height: 480 }],
  ['scales a portrait photo by its height', [3024, 4032], { width: 480, height: 640 }],
  ['does not enlarge a small photo', [300, 200], { width: 300, height: 200 }],
  ['keeps at least one pixel of the short side', [9000, 2], { width: 640, height: 1 }],
])('%s', (description, [width, height], expected) => {
  expect(fitPhotoSize({ width, height })).toEqual(expected);
});
