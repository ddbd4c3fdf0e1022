import {readFileSync} from 'node:fs';

// The release that Expo lists has no pool, so iOS leaks Metal objects with each tile.
test("the drawing thread frees iOS's temporary objects after each job", () => {
  const queue = readFileSync(
    'node_modules/react-native-worklets/Common/cpp/worklets/RunLoop/AsyncQueueImpl.cpp',
    'utf8',
  );
  expect(queue).toMatch(/ScopedAutoreleasePool \w+;\s*(#endif.*\s*)?job\(\);/);
});
