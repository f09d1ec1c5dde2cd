import { describe, expect, it } from 'vitest';

import { findDevSources } from './findDevSources';

describe('findDevSources', () => {
  it.each(['/dev/panel/DevPanel.tsx', 'dev/stack/constants.ts', '/domain/src/testing/builders.ts'])(
    'reports %s',
    (sourcePath) => {
      expect(findDevSources([sourcePath])).toEqual([sourcePath]);
    },
  );

  it.each(['/app/src/App.tsx', '/app/src/device/index.ts', '/node_modules/library/testing/index.js'])(
    'accepts %s',
    (sourcePath) => {
      expect(findDevSources([sourcePath])).toEqual([]);
    },
  );
});
