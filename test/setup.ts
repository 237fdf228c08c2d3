import { SAMPLE_TIME } from '../dev/stub/samples';

// Timeouts and debounces pass instantly, and no test depends on today's date or the machine's speed.
beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(SAMPLE_TIME),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
