import { memo, useState } from 'react';
import { useStableCallback } from '../hooks/useStableCallback.js';

const isHandlerName = name => /^on[A-Z]/.test(name);

/**
 * Like `memo`, except that a new event handler does not re-render `Component`: it receives stable functions that
 * call the latest handlers. A keystroke in a form then re-renders one field, not all of them.
 */
export function memoizeControl(Component) {
  const MemoizedComponent = memo(Component);

  return function Control(props) {
    const callHandler = useStableCallback((name, args) => props[name]?.(...args));
    const [handlersByName] = useState({});
    const stableProps = { ...props };
    for (const name of Object.keys(props)) {
      if (!isHandlerName(name) || !props[name]) continue;
      handlersByName[name] ??= (...args) => callHandler(name, args);
      stableProps[name] = handlersByName[name];
    }
    return <MemoizedComponent {...stableProps} />;
  };
}
