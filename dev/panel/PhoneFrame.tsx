import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type { FramedPhone } from '../device/framed-phone';
import { PHONE_FRAME_NAME } from './panel-protocol';
import { PhoneStatusBar } from './PhoneStatusBar';
import { SystemScreen } from './SystemScreen';

const ADDRESS_SYNC_INTERVAL_MS = 300;
const BEZEL_CLASS = 'h-[96%] max-h-[864px] w-[410px] rounded-[52px] border-[10px] border-black';
const BEZEL_SHADOW = { boxShadow: '0 0 0 2px #475569, 0 24px 60px rgba(2, 6, 23, 0.35)' };

interface PhoneFrameProps {
  phone: FramedPhone | undefined;
  onPhoneLoad: (phone: FramedPhone | undefined) => void;
  /** Set on a narrow window, where the app has no bezel and the status bar opens the panel. */
  onOpenPanel?: () => void;
}

export function PhoneFrame({ phone, onPhoneLoad, onOpenPanel }: PhoneFrameProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(window.location.href);
  const hasBezel = !onOpenPanel;

  // The address bar mirrors the app's route, so that a reload or a copied link opens the same screen.
  useEffect(() => {
    const timer = setInterval(() => {
      const frameUrl = frameRef.current?.contentDocument?.URL;
      if (frameUrl?.startsWith(window.location.origin) && frameUrl !== window.location.href)
        window.history.replaceState(null, '', frameUrl);
    }, ADDRESS_SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View
      className={`overflow-hidden bg-card ${hasBezel ? BEZEL_CLASS : 'h-full flex-1'}`}
      style={hasBezel && BEZEL_SHADOW}
    >
      <View className="h-8">{phone && <PhoneStatusBar phone={phone} onOpenPanel={onOpenPanel} />}</View>
      <View className="flex-1 bg-page">
        <iframe
          ref={frameRef}
          name={PHONE_FRAME_NAME}
          title="Bendline app"
          src={initialUrl}
          onLoad={({ currentTarget }) => onPhoneLoad(currentTarget.contentWindow?.bendlinePhone)}
          style={{ flex: 1, width: '100%', border: 0 }}
        />
        {phone && <SystemScreen phone={phone} />}
      </View>
      {hasBezel && <View className="my-2 h-1 w-32 self-center rounded-full bg-muted" />}
    </View>
  );
}
