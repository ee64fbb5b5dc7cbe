import { expect, it } from 'vitest';
import { findMissingPrerequisites } from './prerequisites';

it('names Java and the Firebase CLI when they are not on PATH', () => {
  const hints = findMissingPrerequisites({ nodeVersion: '22.0.0', searchPath: __dirname });

  expect(hints).toEqual([expect.stringContaining('Java'), expect.stringContaining('Firebase CLI')]);
});

it('names a Node.js version that is too old', () => {
  const hints = findMissingPrerequisites({ nodeVersion: '20.9.0', searchPath: __dirname });

  expect(hints).toContainEqual(expect.stringContaining('found 20.9.0'));
});
