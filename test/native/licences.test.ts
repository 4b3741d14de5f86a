import { dependencies } from '../../package.json';
import licences from '../../src/generated/licences.json';

test('every dependency has the terms of its licence, not only its name', () => {
  expect(licences.map(({ name }) => name)).toEqual(Object.keys(dependencies));
  expect(licences.filter(({ text }) => !/warrant/i.test(text))).toEqual([]);
});

test('a package without a licence file credits its own author', () => {
  const { text } = licences.find(({ name }) => name === 'react-native-mmkv');
  expect(text).toMatch(
    /^MIT License\s+Copyright \(c\) Marc Rousavy\s+Permission is hereby granted/,
  );
});
