import { loadPhotos } from './photos';
import { buildPacket, buildPet } from '../../test/support/builders';

test('loads the readable photos and leaves out the others', async () => {
  const pets = ['photos/a.jpg', 'photos/missing.jpg', undefined].map((photoPath) =>
    buildPet({ photoPath }),
  );
  const readPhotoBase64 = jest
    .fn()
    .mockResolvedValueOnce('QUJD')
    .mockRejectedValueOnce(new Error('No file at photos/missing.jpg'));

  expect(await loadPhotos(buildPacket({ pets }), readPhotoBase64)).toEqual({
    'photos/a.jpg': 'QUJD',
  });
});
