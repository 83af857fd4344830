import { useContext, useEffect, useId, useRef } from 'react';
import { ConfirmContext } from '../Context/ConfirmContext';
import ConfirmSheet from './ConfirmSheet';

/** Shows useConfirm's question if it is the host mounted last: iOS presents a modal only from the topmost one. */
const ConfirmHost = () => {
  const { request, clearRequest, activeHostId, registerHost } =
    useContext(ConfirmContext);
  const hostId = useId();
  const resolveAnswerRef = useRef(null);

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  const answerRequest = isConfirmed => {
    resolveAnswerRef.current = () => request.resolve(isConfirmed);
    clearRequest();
  };

  return (
    <ConfirmSheet
      {...request?.options}
      isVisible={request !== null && activeHostId === hostId}
      onConfirm={() => answerRequest(true)}
      onClose={() => answerRequest(false)}
      onClosed={() => resolveAnswerRef.current?.()}
    />
  );
};

export default ConfirmHost;
