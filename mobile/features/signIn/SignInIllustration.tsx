import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect, Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** The slide depicts content, so its colors are the same in both themes. */
const SLIDE = {
  paper: '#FAF9EC',
  ink: '#12351F',
  membrane: '#55AE5A',
  stroma: '#E0F4C8',
  disc: '#2C9147',
};
const DISC_STACKS = [
  { x: 44, y: 82, discCount: 4 },
  { x: 73, y: 68, discCount: 5 },
  { x: 102, y: 67, discCount: 4 },
  { x: 130, y: 72, discCount: 4 },
];
const SLIDE_LABELS = [
  { text: 'Membrane', y: 52, target: { x: 152, y: 61 } },
  { text: 'Thylakoid', y: 83, target: { x: 148, y: 84 } },
  { text: 'Stroma', y: 115, target: { x: 120, y: 112 } },
];
const CHAPTER_TRACKS = 'M18 155H43M52 155H68M84 155H106M115 155H160M169 155H200M209 155H236';
const MIN_HEIGHT = 120;

interface CardProps {
  width: number;
  height: number;
}

/** Stacked translucent outlines stand in for a blur, which is slow on Android. */
function Card({ width, height }: CardProps): ReactElement {
  const colors = useColors();
  return (
    <>
      {[6, 12, 18, 24, 30].map((spread) => (
        <Rect
          key={spread}
          x={6}
          y={12}
          width={width - 12}
          height={height - 12}
          rx={18}
          fill="none"
          stroke={colors.black}
          strokeOpacity={0.012}
          strokeWidth={spread}
        />
      ))}
      <Rect width={width} height={height} rx={18} fill={colors.raised} />
    </>
  );
}

function SlideCard(): ReactElement {
  const colors = useColors();
  return (
    <G transform="translate(110 4) rotate(3)">
      <Card width={254} height={170} />
      <Rect x={7} y={7} width={240} height={135} rx={12} fill={SLIDE.paper} />
      <Text x={21} y={29} fontSize={10.5} fontFamily={FONT_FAMILIES.bold} fill={SLIDE.ink}>
        Inside the chloroplast
      </Text>
      <Ellipse
        cx={101}
        cy={88}
        rx={74}
        ry={40}
        transform="rotate(-7 101 88)"
        fill={SLIDE.stroma}
        stroke={SLIDE.membrane}
        strokeWidth={4}
      />
      <Ellipse
        cx={101}
        cy={88}
        rx={68}
        ry={34}
        transform="rotate(-7 101 88)"
        fill="none"
        stroke={SLIDE.membrane}
        strokeOpacity={0.45}
        strokeWidth={1.5}
      />
      <Path d="M55 95L84 85L113 80L141 85" fill="none" stroke={SLIDE.membrane} strokeWidth={2} />
      {DISC_STACKS.flatMap(({ x, y, discCount }) =>
        Array.from({ length: discCount }, (_, index) => (
          <Rect
            key={`${x}-${index}`}
            x={x}
            y={y + index * 7}
            width={22}
            height={5.6}
            rx={2.8}
            fill={SLIDE.disc}
          />
        )),
      )}
      {SLIDE_LABELS.map(({ text, y, target }) => (
        <G key={text} fill={SLIDE.ink}>
          <Path d={`M${target.x} ${target.y}L182 ${y}`} stroke={SLIDE.ink} strokeWidth={0.8} />
          <Circle cx={target.x} cy={target.y} r={1.6} />
          <Text x={186} y={y + 3} fontSize={8} fontFamily={FONT_FAMILIES.semibold}>
            {text}
          </Text>
        </G>
      ))}
      <Path d={CHAPTER_TRACKS} stroke={colors.border} strokeWidth={4.5} strokeLinecap="round" />
      <Path
        d="M18 155H43M52 155H68"
        stroke={colors.progress}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Circle cx={70} cy={155} r={8} fill={colors.white} stroke={colors.border} />
    </G>
  );
}

interface NoteRowProps {
  y: number;
  time: string;
  text: string;
  isPlaying?: boolean;
}

function NoteRow({ y, time, text, isPlaying = false }: NoteRowProps): ReactElement {
  const colors = useColors();
  const chipColor = isPlaying ? colors.white : colors.accent;
  return (
    <G transform={`translate(0 ${y})`}>
      <Rect
        x={14}
        y={12}
        width={62}
        height={24}
        rx={12}
        fill={isPlaying ? colors.accentFill : colors.accentTint}
      />
      <Path
        d="M22 20.5L28 24L22 27.5Z"
        fill={chipColor}
        stroke={chipColor}
        strokeLinejoin="round"
      />
      <Text x={32.5} y={28.5} fontSize={12.5} fontFamily={FONT_FAMILIES.semibold} fill={chipColor}>
        {time}
      </Text>
      <Text x={88} y={29.5} fontSize={15} fontFamily={FONT_FAMILIES.regular} fill={colors.text}>
        {text}
      </Text>
    </G>
  );
}

/** A note linked to its moment in a lecture. Takes the free height, and hides when the keyboard leaves too little. */
export function SignInIllustration(): ReactElement {
  const colors = useColors();
  const [height, setHeight] = useState(0);
  return (
    <View
      aria-hidden
      className="grow"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {height >= MIN_HEIGHT && (
        <Svg width="100%" height={height} viewBox="0 0 390 312" style={{ position: 'absolute' }}>
          <G
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d="M66 178C58 130 62 92 98 82" strokeDasharray="1 6.5" />
            <Path d="M93 76L102 81L97 90" />
          </G>
          <SlideCard />
          <G transform="translate(23 196) rotate(-2)">
            <Card width={326} height={96} />
            <Path
              d="M0 48V18A18 18 0 0 1 18 0H308A18 18 0 0 1 326 18V48Z"
              fill={colors.activeRow}
            />
            <Path d="M88 48H326" stroke={colors.border} />
            <NoteRow y={0} time="06:18" text="Thylakoids capture the light" isPlaying />
            <NoteRow y={48} time="26:40" text="The stroma builds the sugar" />
          </G>
        </Svg>
      )}
    </View>
  );
}
