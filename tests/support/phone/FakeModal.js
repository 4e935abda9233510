import { createElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { fakeDevice } from './fakeDevice';

/** Behaves as React Native's Modal: only iOS calls `onDismiss`, and only after its animation. */
export default function FakeModal({ visible, onDismiss, children, ...props }) {
  const finishDismissal = useEffectEvent(() => {
    fakeDevice.isModalPresented = false;
    onDismiss?.();
  });

  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    if (visible) {
      fakeDevice.isModalPresented = true;
      return undefined;
    }
    const timer = setTimeout(() => finishDismissal());
    return () => clearTimeout(timer);
  }, [visible]);

  return visible ? createElement('Modal', { ...props, 'aria-modal': true }, children) : null;
}
