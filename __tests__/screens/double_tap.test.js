import {isStrayTap} from '../../src/components/common/double_tap';

test('only a quick second tap at the same spot, on another control, is stray', () => {
  const clock = jest.spyOn(Date, 'now');
  const tapAt = (time, control, pageY) => {
    clock.mockReturnValue(time);
    return isStrayTap(control, {pageX: 50, pageY});
  };
  const taps = [
    tapAt(0, 'a', 100),
    tapAt(200, 'b', 104),
    tapAt(400, 'b', 104),
    tapAt(500, 'c', 200),
    tapAt(900, 'd', 200),
  ];
  clock.mockRestore();
  expect(taps).toEqual([false, true, false, false, false]);
});
