import { useEffect, useState, type ReactElement } from 'react';
import { mountPage } from '../../../console/services/mountPage';
import type { InboxMessage, TestLogin } from '../../stack/types';
import {
  DEVICE_EVENT_CHANNEL,
  type DeviceEvent,
} from '../standIns/deviceEvents';
import {
  getSwitch,
  setSwitch,
  SWITCH_OPTIONS,
  type SwitchName,
} from '../switches';

const POLL_INTERVAL_MS = 1_000;
const SHOWN_ITEM_COUNT = 4;

function usePolledJson<T>(url: string): T | undefined {
  const [data, setData] = useState<T>();
  useEffect(() => {
    const loadData = async (): Promise<void> =>
      setData(await (await fetch(url)).json());
    const timer = setInterval(loadData, POLL_INTERVAL_MS);
    loadData();
    return () => clearInterval(timer);
  }, [url]);
  return data;
}

function Inbox(): ReactElement {
  const messages = usePolledJson<InboxMessage[]>('/dev/inbox.json') ?? [];
  if (messages.length === 0) {
    return <p>Sign-in codes arrive here, by mail and by SMS.</p>;
  }
  return (
    <ul>
      {messages.slice(0, SHOWN_ITEM_COUNT).map(({ to, text, at }) => (
        <li key={at}>
          {text}
          <small>{to}</small>
        </li>
      ))}
    </ul>
  );
}

function Logins(): ReactElement {
  const { logins = [] } =
    usePolledJson<{ logins: TestLogin[] }>('/dev/stack.json') ?? {};
  return (
    <ul>
      {logins.map(({ workspace, login, password, name, role, deviceId }) => (
        <li key={deviceId}>
          <span>
            <code>{workspace}</code> / <code>{login}</code> /{' '}
            <code>{password}</code>
            <br />
            <small>
              {name}, {role}
            </small>
          </span>
          <a href={`/app/?device=${deviceId}`} target="_blank" rel="noreferrer">
            Own window
          </a>
        </li>
      ))}
    </ul>
  );
}

function Switch({ name }: { name: SwitchName }): ReactElement {
  return (
    <label>
      {name}
      <select
        defaultValue={getSwitch(name)}
        onChange={({ target }) => setSwitch(name, target.value)}
      >
        {SWITCH_OPTIONS[name].map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function DeviceEvents(): ReactElement {
  const [events, setEvents] = useState<DeviceEvent[]>([]);
  useEffect(() => {
    const channel = new BroadcastChannel(DEVICE_EVENT_CHANNEL);
    channel.onmessage = ({ data }) =>
      setEvents((earlier) => [data, ...earlier].slice(0, SHOWN_ITEM_COUNT));
    return () => channel.close();
  }, []);
  if (events.length === 0) {
    return <p>Shares, notifications and location requests appear here.</p>;
  }
  return (
    <ul>
      {events.map(({ type, detail }, index) => (
        <li key={index}>
          {detail}
          <small>{type}</small>
        </li>
      ))}
    </ul>
  );
}

mountPage(
  <main>
    <iframe title="Guinzé" src="/app/" allow="clipboard-write" />
    <aside>
      <h1>Guinzé</h1>
      <p>
        Every person and figure here is made up. Administrators can also open
        the{' '}
        <a href="/console/" target="_blank">
          web console
        </a>
        .
      </p>
      <h2>Inbox</h2>
      <Inbox />
      <h2>Test logins: workspace / login / password</h2>
      <Logins />
    </aside>
    <aside>
      <h2>Phone</h2>
      <Switch name="network" />
      <Switch name="permission" />
      <Switch name="position" />
      <Switch name="push" />
      <h2>Asked of the phone</h2>
      <DeviceEvents />
    </aside>
  </main>
);
