// Importing the router's testing library mocks Reanimated, which would hide animated styles.
jest.requireActual('expo-router/testing-library');
jest.dontMock('react-native-reanimated');
jest.requireActual('react-native-reanimated').setUpTests();

// These native views have no size in Jest, and FlashList renders only what fits.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 393, height: 640 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 80 }),
  };
});
