import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { createStorageServices, DATABASE_NAME } from './testDevice';

export function readFixture(version, name) {
  return readFileSync(`${__dirname}/../../fixtures/version${version}/${name}`);
}

export function readExpectedState(version) {
  return JSON.parse(readFixture(version, 'expectedState.json').toString());
}

/** The files that the release with schema `version` left on a phone. */
export function createFixtureServices(version) {
  const services = createStorageServices();
  const { directories, files, documentDirectory } = services.fileSystem;
  const photoDirectory = `${documentDirectory}/photos-1`;
  const items = readExpectedState(version).trips.flatMap(trip => trip.items);
  services.sqlDriver.writeFile(
    DATABASE_NAME,
    readFixture(version, DATABASE_NAME),
  );
  directories.add(documentDirectory).add(photoDirectory);
  for (const { id, photo } of items.filter(item => item.photo)) {
    files.set(`${photoDirectory}/${id}.jpg`, Buffer.from(photo));
  }
  return services;
}

/** Changes the closed database directly, constraints aside. */
export async function editDatabase({ sqlDriver }, ...statements) {
  const database = await sqlDriver.openDatabase(DATABASE_NAME);
  for (const statement of [
    'PRAGMA ignore_check_constraints = ON',
    ...statements,
  ]) {
    await database.execute(statement);
  }
  await database.close();
}
