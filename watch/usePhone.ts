import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {useLatest} from '@/hooks/useLatest';
import type {ToPhone, ToWatch, WatchCommand} from '@/model/watch/types';
import {openWatchLink} from '@/services/watchLink/openWatchLink';
import {i18n} from '@/translations/i18n';
import {hear, heldTiles, POLL_MS, type PhoneView} from '@watch/phoneView';

/** Asks the phone for news while the watch's screen is on. */
export const usePhone = (zoom: number) => {
  const [link] = useState(() => openWatchLink<ToPhone, ToWatch>());
  const [view, setView] = useState<PhoneView>({tiles: []});
  const [now, setNow] = useState(Date.now);
  const latest = useLatest(view);
  const language = view.status?.language;

  useEffect(
    () =>
      link.listen(message => setView(old => hear(old, message, Date.now()))),
    [link],
  );

  useEffect(() => {
    const poll = () => {
      if (AppState.currentState === 'background') return;
      const held = heldTiles(latest.current, Date.now());
      link.send({kind: 'poll', zoom, heldTiles: held});
    };
    const timer = setInterval(poll, POLL_MS);
    const clock = setInterval(() => setNow(Date.now()), 1000);
    const waking = AppState.addEventListener('change', poll);
    poll();
    return () => {
      clearInterval(timer);
      clearInterval(clock);
      waking.remove();
    };
  }, [link, zoom, latest]);

  useEffect(() => {
    if (language) void i18n.changeLanguage(language);
  }, [language]);

  const command = (name: WatchCommand) =>
    link.send({kind: 'command', command: name});
  return {view, now, command};
};
