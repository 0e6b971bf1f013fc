import { type AssetSection } from '../asset';
import { createPathShape, createShape } from './shapeBuilder';

export const BASIC_SECTION: AssetSection = {
  title: 'Basic',
  assets: [
    createShape('Square', 'rectangle box block', {
      type: 'rect',
      aspectRatio: 1,
      cornerRadiusRatio: 0,
    }),
    createShape('Rounded square', 'rectangle box card', {
      type: 'rect',
      aspectRatio: 1,
      cornerRadiusRatio: 0.2,
    }),
    createShape('Circle', 'ellipse oval round dot', { type: 'ellipse' }),
    createShape('Triangle', 'polygon pyramid', { type: 'polygon', sideCount: 3 }),
    createShape('Diamond', 'polygon rhombus', { type: 'polygon', sideCount: 4 }),
    createShape('Pentagon', 'polygon five', { type: 'polygon', sideCount: 5 }),
    createShape('Hexagon', 'polygon six honeycomb', { type: 'polygon', sideCount: 6 }),
    createShape('Pill', 'button capsule label rectangle', {
      type: 'rect',
      aspectRatio: 2.5,
      cornerRadiusRatio: 0.5,
    }),
    createPathShape(
      'Arch',
      'door window frame',
      'M0 1000l0-620c0-210 170-380 380-380 210 0 380 170 380 380l0 620z',
    ),
    createPathShape(
      'Ring',
      'circle donut frame',
      'M0 500c0-276 224-500 500-500 276 0 500 224 500 500 0 276-224 500-500 500-276 0-500-224-500-500z m500 330c182 0 330-148 330-330 0-182-148-330-330-330-182 0-330 148-330 330 0 182 148 330 330 330z',
    ),
    createPathShape(
      'Heart',
      'love valentine wedding',
      'M500 160c40-100 120-160 230-160 160 0 270 120 270 280 0 250-280 440-500 610-220-170-500-360-500-610 0-160 110-280 270-280 110 0 190 60 230 160z',
    ),
    createPathShape(
      'Cross',
      'plus medical health',
      'M380 0l240 0c24 0 40 16 40 40l0 260c0 24 16 40 40 40l260 0c24 0 40 16 40 40l0 240c0 24-16 40-40 40l-260 0c-24 0-40 16-40 40l0 260c0 24-16 40-40 40l-240 0c-24 0-40-16-40-40l0-260c0-24-16-40-40-40l-260 0c-24 0-40-16-40-40l0-240c0-24 16-40 40-40l260 0c24 0 40-16 40-40l0-260c0-24 16-40 40-40z',
    ),
  ],
};

export const STAR_SECTION: AssetSection = {
  title: 'Stars and bursts',
  assets: [
    createShape('Star', 'five favorite rating', {
      type: 'star',
      pointCount: 5,
      innerRadiusRatio: 0.45,
    }),
    createShape('Eight-point star', 'compass sun', {
      type: 'star',
      pointCount: 8,
      innerRadiusRatio: 0.55,
    }),
    createShape('Burst', 'sale sticker offer sun starburst', {
      type: 'star',
      pointCount: 16,
      innerRadiusRatio: 0.78,
    }),
    createPathShape(
      'Sparkle',
      'twinkle shine magic',
      'M500 0c40 320 180 460 500 500-320 40-460 180-500 500-40-320-180-460-500-500 320-40 460-180 500-500z',
    ),
    createPathShape(
      'Explosion',
      'comic boom pow',
      'M337 29c96 218 208 208 336-29-32 237 64 304 289 202-186 154-174 266 38 336-224 0-272 100-144 299-193-167-305-135-337 96-51-231-166-260-346-87 115-199 58-295-173-288 212-77 234-196 67-356 212 109 302 51 270-173z',
    ),
    createPathShape(
      'Lightning',
      'bolt flash energy storm',
      'M236 0l278 0c15 0 21 9 15 23l-130 311c-6 14 1 23 15 23l199 0c15 0 19 8 9 20l-485 615c-9 12-13 10-9-4l107-408c3-15-4-24-19-24l-198 0c-15 0-22-10-16-24l200-509c5-14 19-23 34-23z',
    ),
  ],
};

export const ARROW_SECTION: AssetSection = {
  title: 'Arrows',
  assets: [
    createPathShape(
      'Arrow',
      'right next direction pointer',
      'M25 211l536 0c15 0 25-10 25-25l0-172c0-15 8-18 19-8l386 330c12 10 12 23 0 33l-386 331c-11 10-19 7-19-9l0-171c0-16-10-26-25-26l-536 0c-15 0-25-10-25-25l0-232c0-15 10-26 25-26z',
    ),
    createPathShape(
      'Double arrow',
      'left right both',
      'M7 270l283-265c10-9 17-6 17 7l0 139c0 13 9 22 22 22l342 0c13 0 22-9 22-22l0-139c0-13 7-16 17-7l283 265c9 9 9 21 0 31l-283 264c-10 9-17 7-17-7l0-138c0-14-9-23-22-23l-342 0c-13 0-22 9-22 23l0 138c0 14-7 16-17 7l-283-264c-9-10-9-22 0-31z',
    ),
    createPathShape(
      'Chevron',
      'next step',
      'M17 0l260 0c18 0 38 9 49 23l382 454c11 14 11 32 0 46l-382 454c-11 14-31 23-49 23l-260 0c-18 0-22-9-11-23l382-454c11-14 11-32 0-46l-382-454c-11-14-7-23 11-23z',
    ),
    createPathShape(
      'Curved arrow',
      'share forward',
      'M0 819c26-365 221-588 584-615 13 0 21-9 21-21l0-172c0-12 6-14 15-6l373 326c9 8 9 19 0 27l-373 327c-9 8-15 5-15-7l0-182c0-12-8-21-21-21-246-3-429 103-575 347-6 10-10 9-9-3z',
    ),
    createPathShape(
      'Signpost',
      'direction step process',
      'M16 0l744 0c15 0 33 7 44 18l188 188c11 11 11 26 0 36l-188 189c-11 10-29 18-44 18l-744 0c-16 0-20-9-12-22l115-181c9-13 9-30 0-43l-115-181c-8-13-4-22 12-22z',
    ),
  ],
};

export const LINE_SECTION: AssetSection = {
  title: 'Lines',
  assets: [
    createShape('Line', 'straight divider rule underline', { type: 'line', pathData: 'M0 0h1000' }),
    createShape('Dashed line', 'divider cut coupon', {
      type: 'line',
      pathData: 'M0 0h1000',
      dashPattern: [5, 4],
    }),
    createShape('Dotted line', 'divider dots leader', {
      type: 'line',
      pathData: 'M0 0h1000',
      dashPattern: [0, 2.5],
    }),
    createShape('Wavy line', 'wave squiggle divider water', {
      type: 'line',
      pathData:
        'M0 140c70 0 97-140 167-140 70 0 96 140 166 140 70 0 97-140 167-140 70 0 97 140 167 140 70 0 96-140 166-140 70 0 97 140 167 140',
    }),
    createShape('Zigzag line', 'divider jagged', {
      type: 'line',
      pathData: 'M0 140l125-140 125 140 125-140 125 140 125-140 125 140 125-140 125 140',
    }),
    createShape('Looping arrow', 'doodle curl pointer', {
      type: 'line',
      pathData:
        'M0 298c180 100 520 60 560-160 30-170-200-190-200-20 0 220 420 240 630-100m-130 30l130-30 10 135',
    }),
  ],
};
