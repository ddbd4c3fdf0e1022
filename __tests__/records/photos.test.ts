import {Image} from 'react-native';

import {attachPhotos} from '@/runtime/recordEdits';
import {photoFiles, records} from '@/runtime/records';
import {photoLibrary} from '@/services/photos/photoLibrary';
import {describeError} from '@/translations/describeError';
import {aPoint} from '@testing/items';

const {fakeDisk} = require('expo-file-system');
const {fakePicker} = require('expo-image-picker');
const {fakeLibrary} = require('expo-media-library');

// As on a phone, it fails for a file that does not decode: here, an empty one.
jest
  .spyOn(Image, 'getSize')
  .mockImplementation((uri, onSize, onError) =>
    fakeDisk.files.get(uri).length
      ? onSize!(4, 3)
      : onError!(new Error('No picture')),
  );

const storedPhotos = () =>
  [...fakeDisk.files.keys()].filter(uri => uri.includes('/photos/'));

describe("a point's photos", () => {
  beforeEach(async () => {
    await records.apply({remove: ['p'], items: [aPoint('p')]});
    fakeDisk.reset();
    fakePicker.allowsCamera = true;
    fakePicker.assets = [1, 2].map(number => {
      const uri = `file:///app/Library/Caches/ImagePicker/${number}.jpg`;
      fakeDisk.put(uri, new Uint8Array(100).fill(number));
      return {uri, mimeType: 'image/jpeg'};
    });
  });

  it('are copied out of the cache, with the time they were taken', async () => {
    fakePicker.assets[0].exif = {
      DateTimeOriginal: '2026:05:03 09:30:00',
      OffsetTimeOriginal: '+09:00',
    };
    await attachPhotos('p', 'library');
    fakePicker.assets.forEach(({uri}: any) => fakeDisk.files.delete(uri));

    const photos = await records.photos('p');
    expect(photos.map(photo => photo.takenAt)).toEqual([
      Date.UTC(2026, 4, 3, 0, 30),
      undefined,
    ]);
    expect(await photoFiles.read(photos[1].path)).toEqual(
      new Uint8Array(100).fill(2),
    );
  });

  it('leave nothing behind when the disk fills part of the way', async () => {
    fakeDisk.capacityBytes = 350;
    await expect(attachPhotos('p', 'library')).rejects.toThrow('No space');
    expect(await records.photos('p')).toEqual([]);
    expect(storedPhotos()).toEqual([]);
  });

  it('leave out one that is damaged, and say so', async () => {
    fakeDisk.put(fakePicker.assets[0].uri, new Uint8Array());
    expect(await attachPhotos('p', 'library').catch(describeError)).toMatch(
      /^1 photo is damaged/,
    );
    expect(await records.photos('p')).toHaveLength(1);
    expect(storedPhotos()).toHaveLength(1);
  });

  it('come from the camera only with permission', async () => {
    fakePicker.allowsCamera = false;
    await expect(attachPhotos('p', 'camera')).rejects.toThrow('camera_denied');
    fakePicker.allowsCamera = true;
    await attachPhotos('p', 'camera');
    expect(storedPhotos()).toHaveLength(1);
  });
});

describe('the photo library', () => {
  const span = {from: 999.5, to: 3000};
  fakeLibrary.assets = [
    {id: 'ph://early', mediaType: 'image', creationTime: 500},
    {id: 'ph://a', mediaType: 'image', creationTime: 1000},
    {id: 'ph://b', mediaType: 'image', creationTime: 3000, isSelected: true},
    {id: 'ph://film', mediaType: 'video', creationTime: 2000},
    {id: 'ph://undated', mediaType: 'image', creationTime: null},
  ];
  const a = {uri: 'ph://a', takenAt: 1000};
  const b = {uri: 'ph://b', takenAt: 3000};

  it.each([
    ['all', [a, b]],
    ['limited', [b]],
    ['none', []],
  ])('gives the pictures of a span with access %p', async (access, photos) => {
    fakeLibrary.answer = access;
    expect(await photoLibrary.read(span)).toEqual({access, photos});
  });
});
