import { launchImageLibrary } from 'react-native-image-picker';
import { pickPhoto } from '@/shared/services/device/pickPhoto';

const PhoneFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

test("an iPhone's photo becomes a JPEG file in React Native's FormData", async () => {
  const uri = 'file:///tmp/truck.jpg';
  launchImageLibrary.mockResolvedValueOnce({
    assets: [{ uri, type: 'image/jpg', fileName: 'truck.jpg', fileSize: 52_000 }],
  });

  const { photo } = await pickPhoto();
  const form = new PhoneFormData();
  form.append('photo', photo.file);

  expect(launchImageLibrary.mock.lastCall[0].assetRepresentationMode).toBe('compatible');
  expect(photo).toMatchObject({ sizeBytes: 52_000, previewUri: uri });
  expect(form.getParts()).toMatchObject([
    {
      uri,
      headers: {
        'content-type': 'image/jpeg',
        'content-disposition': expect.stringContaining('name="photo"; filename="truck.jpg"'),
      },
    },
  ]);
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'failed'],
  [{ assets: [{ uri: 'file:///tmp/empty.jpg', fileSize: 0 }] }, 'failed'],
])('the answer %j is %s', async (answer, status) => {
  launchImageLibrary.mockResolvedValueOnce(answer);
  expect(await pickPhoto()).toEqual({ status });
});
