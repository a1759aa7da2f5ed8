/** Makes an IndexedDB database. Each store gives its key path, its indexes and its `[value, key]` pairs. */
export const createDatabase = (page, name, version, stores) =>
  page.evaluate(
    (job) =>
      new Promise((done) => {
        const opening = indexedDB.open(job.name, job.version);
        opening.onupgradeneeded = () => {
          for (const [storeName, { keyPath, indexes = [], records }] of Object.entries(
            job.stores,
          )) {
            const store = opening.result.createObjectStore(storeName, { keyPath });
            for (const column of indexes) store.createIndex(column, column);
            for (const [value, key] of records)
              store.put(
                value.base64
                  ? new Blob([
                      Uint8Array.from(atob(value.base64), (letter) => letter.charCodeAt(0)),
                    ])
                  : value,
                key,
              );
          }
        };
        opening.onsuccess = () => done(opening.result.close());
      }),
    { name, version, stores },
  );

/** Calls one method of an IndexedDB store behind the app's back. */
export const onStore = (page, database, store, method, argument) =>
  page.evaluate(
    (job) =>
      new Promise((done) => {
        indexedDB.open(job.database).onsuccess = ({ target: { result: connection } }) => {
          const transaction = connection.transaction(job.store, "readwrite");
          const request = transaction.objectStore(job.store)[job.method](job.argument);
          transaction.oncomplete = () => done(request.result);
          connection.close();
        };
      }),
    { database, store, method, argument },
  );

/** The first call must come before the first write. */
export const setQuota = (app, url, quotaSize) =>
  app.cdp.send("Storage.overrideQuotaForOrigin", { origin: new URL(url).origin, quotaSize });

/** Stores incompressible ballast until not even a few bytes more will go in. */
export const fill = (page) =>
  page.evaluate(async () => {
    const opening = indexedDB.open("ballast");
    opening.onupgradeneeded = () =>
      opening.result.createObjectStore("ballast", { autoIncrement: true });
    await new Promise((opened) => (opening.onsuccess = opened));
    for (let size = 65_536, tries = 0; size >= 16 && tries < 2000; tries++) {
      const transaction = opening.result.transaction("ballast", "readwrite");
      transaction.objectStore("ballast").add(crypto.getRandomValues(new Uint8Array(size)));
      const { type } = await new Promise(
        (ended) => (transaction.oncomplete = transaction.onabort = ended),
      );
      if (type === "abort") size /= 2;
    }
    opening.result.close();
  });
