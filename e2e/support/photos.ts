const ART_DIRECTORY = 'server/dev/demo/art';

/** Taps the button `buttonName` and answers the photo picker with demo illustrations. */
export async function pickPhotos(phone, buttonName, artNames) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(buttonName);
  await (await fileChooser).setFiles(artNames.map((name) => `${ART_DIRECTORY}/${name}.jpg`));
}
