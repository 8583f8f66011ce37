import { createStore, del, get, keys, set } from "idb-keyval";

const TOKEN_KEY = "tallybay.session";

// localStorage, which AsyncStorage uses in a browser, is too small for a large station.
const store = createStore("tallybay", "storage");

// A phone runs one copy of the app. A second tab waits here, or the two would overwrite each other.
const alone = new Promise((resolve) => {
  const notice = document.getElementById("other-tab");
  const timer = setTimeout(() => (notice.hidden = false), 1000);
  const hold = () => {
    clearTimeout(timer);
    notice.hidden = true;
    resolve();
    return new Promise(() => {});
  };
  navigator.locks.request("tallybay", hold);
});

export const browserStorage = {
  getItem: (key) => alone.then(async () => (await get(key, store)) ?? null),
  setItem: (key, value) => alone.then(() => set(key, value, store)),
  removeItem: (key) => alone.then(() => del(key, store)),
  getAllKeys: () => alone.then(() => keys(store)),
};

export const browserTokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (value) => localStorage.setItem(TOKEN_KEY, value),
};
