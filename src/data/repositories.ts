import * as backupWriter from './backup/createBackup';
import * as restore from './backup/restore';
import * as fileExports from './export/exports';
import * as analytics from './operations/analytics';
import * as deletion from './operations/deletion';
import * as history from './operations/history';
import * as items from './operations/items';
import * as settings from './operations/settings';
import * as trips from './operations/trips';
import * as products from './products/operations';
import * as tagPictures from './receipts/tagPictures';
import * as earlierGenerations from './salvage/earlierGenerations';
import * as shoppingList from './shoppingList/operations';
import type { StorageContext } from './storageContext';

type Operation = (
  context: StorageContext,
  ...args: never[]
) => Promise<unknown>;

/** The operations of `Module` without their first parameter. */
type Repository<Module> = {
  [
    Name in keyof Module as Module[Name] extends Operation ? Name : never
  ]: Module[Name] extends (
    context: StorageContext,
    ...args: infer Arguments
  ) => infer Result
    ? (...args: Arguments) => Result
    : never;
};

/** Calls are queued; each write is one transaction and rejects without a change. */
export type Storage = ReturnType<typeof createRepositories>;

export type SettingsRepository = Storage['settings'];

export function createRepositories(
  context: StorageContext,
  enqueue: (task: () => Promise<unknown>) => Promise<unknown>,
) {
  function bindModule<Module extends object>(module: Module) {
    const methods = Object.entries(module).map(
      ([name, operation]: [string, Operation]) => [
        name,
        (...args: never[]) => enqueue(async () => operation(context, ...args)),
      ],
    );
    return Object.fromEntries(methods) as Repository<Module>;
  }

  return {
    settings: bindModule(settings),
    trips: bindModule(trips),
    items: bindModule(items),
    history: bindModule(history),
    analytics: bindModule(analytics),
    products: bindModule(products),
    shoppingList: bindModule(shoppingList),
    tagPictures: bindModule(tagPictures),
    backups: bindModule({
      ...backupWriter,
      ...restore,
      ...fileExports,
      ...earlierGenerations,
    }),
    ...bindModule({ ...deletion, close: () => context.database.close() }),
    getPhotoPath: context.photoFiles.getPath,
  };
}
