import { AppRegistry, NativeModules, Platform } from 'react-native';

// The library's own JavaScript converts the widget to the tree that this module would draw.
jest.replaceProperty(Platform, 'OS', 'android');
const drawWidgetById = jest.fn();
NativeModules.AndroidWidget = { drawWidgetById };
const registerTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation();
const { registerWidgetTaskHandler } = jest.requireActual(
  'react-native-android-widget',
);
const { createWidgetTaskHandler } = jest.requireActual(
  './createWidgetTaskHandler',
);

async function drawWidget({
  time = '2027-01-14T09:41:00Z',
  timeZone = 'Europe/London',
  width = 170,
  height = 170,
} = {}) {
  registerWidgetTaskHandler(
    createWidgetTaskHandler({
      clock: { now: () => Date.parse(time) },
      device: { getTimeZone: () => timeZone },
    }),
  );
  const [, getTask] = registerTask.mock.lastCall;
  await getTask()({ widgetAction: 'WIDGET_UPDATE', width, height });
  return drawWidgetById.mock.lastCall[0];
}

function listTexts({ type, props, children }) {
  return type === 'TextWidget' ? [props.text] : children.flatMap(listTexts);
}

it("shows today's word and its definition", async () => {
  const { light } = await drawWidget();

  expect(listTexts(light)).toEqual([
    'DAILY WORD',
    'cogent',
    'Clear, logical and convincing.',
  ]);
});

it('adds the example when the widget is wide', async () => {
  const { light } = await drawWidget({ width: 320 });

  expect(listTexts(light)).toContain(
    '“She made a cogent case for starting small.”',
  );
});

it('omits the example when the widget is too short for it', async () => {
  const { light } = await drawWidget({ width: 320, height: 110 });

  expect(listTexts(light).at(-1)).toBe('Clear, logical and convincing.');
});

it.each([
  ['2027-01-14T23:59:00+09:00', 'cogent'],
  ['2027-01-15T00:00:00+09:00', 'leeway'],
])('shows at %s in Tokyo the word "%s"', async (time, expectedWord) => {
  const { light } = await drawWidget({ time, timeZone: 'Asia/Tokyo' });

  expect(listTexts(light)).toContain(expectedWord);
});

it('shows the word of 29 August on 29 February', async () => {
  const { light } = await drawWidget({ time: '2028-02-29T12:00:00Z' });

  expect(listTexts(light)).toContain('pang');
});

it('draws a light and a dark version', async () => {
  const { light, dark } = await drawWidget({ width: 320 });

  expect(light.props.backgroundColor).toBe('#FFFFFF');
  expect(dark.props.backgroundColor).toBe('#161618');
});

it('opens Home when tapped', async () => {
  const { light } = await drawWidget();

  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'spoke://home' },
  });
});

it('labels the bitmap for screen readers', async () => {
  const { light } = await drawWidget();

  expect(light.props.accessibilityLabel).toBe(
    'Daily Word: cogent. Clear, logical and convincing.',
  );
});
