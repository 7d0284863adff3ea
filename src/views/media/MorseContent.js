import MorsePlayer from './MorsePlayer';

// The list recycles bubbles. The key keeps one message's alphabet and playback from the next.
const MorseContent = ({message, onLongPress}) => (
  <MorsePlayer key={message.localId} code={message.content.code} onLongPress={onLongPress} />
);

export default MorseContent;
