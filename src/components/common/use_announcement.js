import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

// The alert and status roles speak by themselves only in a browser. This speaks
// `message` on a phone, once for each new `occasion`.
export function useAnnouncement(message, occasion = message) {
  const lastOccasion = useRef(null);
  useEffect(() => {
    if (message && occasion !== lastOccasion.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    lastOccasion.current = occasion;
  }, [message, occasion]);
}
