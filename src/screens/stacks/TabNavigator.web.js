import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import {memo, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const SCENES = {flex: 1, position: 'relative', overflow: 'hidden'};
const UNDER = {position: 'absolute', inset: 0, display: 'flex', zIndex: 0};
const ON_TOP = {...UNDER, zIndex: 1};

const Scene = memo(function TabScene({descriptor, isFocused}) {
  const [isDrawn, setDrawn] = useState(false);
  if (!isDrawn && (isFocused || !descriptor.options.lazy)) {
    setDrawn(true);
  }
  return (
    <div aria-hidden={!isFocused} style={isFocused ? ON_TOP : UNDER}>
      {isDrawn && descriptor.render()}
    </div>
  );
});

// The part of bottom-tabs that a project uses. In a browser that one changes an
// inherited style on each switch, so every element of the tab is styled again.
function Navigator({tabBar, ...options}) {
  const insets = useSafeAreaInsets();
  const {state, descriptors, navigation, render} = useNavigationBuilder(
    TabRouter,
    options,
  );
  return render(
    <>
      <div style={SCENES}>
        {state.routes.map(({key}, index) => (
          <Scene
            key={key}
            descriptor={descriptors[key]}
            isFocused={index === state.index}
          />
        ))}
      </div>
      {tabBar({state, descriptors, navigation, insets})}
    </>,
  );
}

export default createNavigatorFactory(Navigator)();
