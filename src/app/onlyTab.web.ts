import {i18n} from '@/translations/i18n';

const LOCK = 'offline-terrain-map';
const RELOAD_GRACE_MS = 1500;

/** The browser's SQLite serves one tab, so a second waits for the first. */
export const becomeOnlyTab = () =>
  new Promise<void>(resolve => {
    const notice = document.createElement('p');
    notice.style.cssText = 'font: 16px/24px sans-serif; margin: 24px';
    notice.textContent = i18n.t('common.errors.second_tab', {
      lng: navigator.language,
    });
    const timer = setTimeout(
      () => document.body.prepend(notice),
      RELOAD_GRACE_MS,
    );
    void navigator.locks.request(LOCK, () => {
      clearTimeout(timer);
      notice.remove();
      resolve();
      return new Promise(() => {});
    });
  });
