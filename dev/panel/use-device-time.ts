import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { FramedPhone } from '../device/framed-phone';

const CLOCK_INTERVAL_MS = 1000;
const timeFormat = new Intl.DateTimeFormat('en-GB', { hour: '2-digit', minute: '2-digit' });
const dateFormat = new Intl.DateTimeFormat('en-GB', { weekday: 'long', day: 'numeric', month: 'long' });

/** The simulated phone's clock, which runs ahead during fast playback. */
export function useDeviceTime(phone: FramedPhone) {
  const clockOffsetMs = useStore(phone.deviceStore, (device) => device.clockOffsetMs);
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return { time: timeFormat.format(nowMs + clockOffsetMs), date: dateFormat.format(nowMs + clockOffsetMs) };
}
