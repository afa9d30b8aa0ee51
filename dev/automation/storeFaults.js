// Puts the browser's stand-in file system into states that no URL switch gives.

/** Overwrites every file whose path contains pathPart with one invalid byte. */
export const corruptFiles = (page, pathPart) =>
  page.evaluate(
    (part) =>
      new Promise((resolve) => {
        indexedDB.open('petbrief').onsuccess = ({ target: { result: database } }) => {
          const files = database.transaction('files', 'readwrite').objectStore('files');
          files.transaction.oncomplete = () => resolve();
          files.getAllKeys().onsuccess = ({ target: { result: paths } }) =>
            paths
              .filter((path) => path.includes(part))
              .forEach((path) => files.put(Uint8Array.of(0), path));
        };
      }),
    pathPart,
  );

/** Holds a write lock until the page closes, so that every file operation stays pending. */
export const blockFileSystem = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('petbrief').onsuccess = ({ target: { result: database } }) => {
          const files = database.transaction('files', 'readwrite').objectStore('files');
          const extendTransaction = () => {
            files.count().onsuccess = extendTransaction;
          };
          extendTransaction();
          resolve();
        };
      }),
  );
