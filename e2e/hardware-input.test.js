import assert from "node:assert/strict";
import test from "node:test";
import { total } from "../test/support/inputRig.js";
import { chordsOf, clicksOf, keysOf, ofType } from "../test/support/typingRig.js";
import { waitFor } from "../test/support/waitFor.js";
import { openDesktop } from "./support/desktop.js";

const CDP_MODIFIER = { alt: 1, control: 2 };

test("a real keyboard, mouse and wheel drive the Mac", async (t) => {
  const { page, mac, cdp, seen, pixelAt } = await openDesktop(t);
  const { keyboard, mouse } = page;
  const { desktop } = mac;
  const rawKey = async (key, code, fields) => {
    for (const type of ["keyDown", "keyUp"]) {
      await cdp.send("Input.dispatchKeyEvent", { type, key, code, ...fields });
    }
  };

  await t.test("text, editing keys and shortcuts arrive once each", async () => {
    await keyboard.type(`ls --all "it's" junk`);
    await keyboard.press("Alt+Backspace");
    await keyboard.press("Enter");
    await keyboard.press("Tab");
    await keyboard.press("Meta+s");
    await keyboard.press("Meta+Shift+KeyP");
    await keyboard.press("Control+c");
    const chords = ["option+delete", "command+s", "shift+command+p", "control+c"];
    assert.deepEqual(chordsOf(await seen()), chords);
    assert.equal(desktop.text, `ls --all "it's" \n\t`);
  });

  await t.test(
    "another layout's characters and an input method's text arrive as typed",
    async () => {
      await keyboard.press("Meta+a");
      await rawKey("z", "KeyY");
      await rawKey("@", "KeyL", { modifiers: CDP_MODIFIER.alt, windowsVirtualKeyCode: 76 });
      await rawKey("Dead", "Equal");
      await rawKey("é", "KeyE");
      for (const text of ["ni", "nihao"]) {
        await cdp.send("Input.imeSetComposition", { text, selectionStart: 0, selectionEnd: 0 });
      }
      await keyboard.insertText("你好");
      await keyboard.insertText("😀");
      await seen();
      assert.equal(desktop.text, "z@é你好😀");
    },
  );

  await t.test("the browser's repeats are the only ones", async () => {
    await keyboard.press("Meta+a");
    for (let i = 0; i < 3; i++) await keyboard.down("j");
    await keyboard.up("j");
    await seen();
    assert.equal(desktop.text, "jjj");
  });

  await t.test("stand-ins and Command-period reach the Mac", async () => {
    await keyboard.press("Control+Alt+Space");
    assert.deepEqual(chordsOf(await seen()), ["command+space"]);
    await keyboard.press("Meta+.");
    assert.equal(keysOf(await seen()), "leftCommand↓ leftCommand↑ escape↓ escape↑");
  });

  await t.test("the three buttons click and drag where the pointer is", async () => {
    await mouse.dblclick(400, 500);
    await mouse.click(400, 500, { button: "right" });
    await keyboard.down("Shift");
    await mouse.click(400, 500, { button: "middle" });
    await keyboard.up("Shift");
    await mouse.down();
    await mouse.move(450, 520, { steps: 4 });
    await mouse.up();
    const entries = await seen();
    const [from, to] = [await pixelAt(400, 500), await pixelAt(450, 520)];
    const at = `${from.x},${from.y}`;
    const clicks = ["left×1", "left×2", "right×1", "shift middle×1"];
    assert.deepEqual(
      clicksOf(entries),
      clicks.map((click) => `${click} ${at}`),
    );
    const drags = ofType(entries, "drag").map((drag) => [drag.from, { x: drag.x, y: drag.y }]);
    assert.deepEqual(drags, [[from, to]]);
  });

  await t.test("the system's pointer is hidden, and no menu of the browser's opens", async () => {
    const found = await page.evaluate(() => {
      const target = document.elementFromPoint(400, 500);
      const menu = new MouseEvent("contextmenu", { bubbles: true, cancelable: true });
      return { cursor: getComputedStyle(target).cursor, menuOpens: target.dispatchEvent(menu) };
    });
    assert.deepEqual(found, { cursor: "none", menuOpens: false });
  });

  await t.test(
    "a trackpad scrolls by points, a wheel by lines, and a pinch magnifies",
    async () => {
      const scrolled = async (dx, dy) => {
        await mouse.wheel(dx, dy);
        await waitFor(() => mac.log.at(-1).type === "scroll", "a scroll");
        const scrolls = ofType(await seen(), "scroll");
        return [total(scrolls, "dx"), total(scrolls, "dy")];
      };
      assert.deepEqual(await scrolled(7, -33), [-7, 33]);
      assert.deepEqual(await scrolled(0, 120), [0, -30]);
      const pinch = { x: 400, y: 500, deltaX: 0, deltaY: -20, modifiers: CDP_MODIFIER.control };
      await cdp.send("Input.dispatchMouseEvent", { type: "mouseWheel", ...pinch });
      await waitFor(() => desktop.magnification > 1.2, "the Mac to magnify");
    },
  );

  await t.test("losing the window's focus releases keys and buttons", async () => {
    await keyboard.down("Meta");
    await mouse.down();
    await waitFor(() => desktop.heldKeys.length + desktop.heldButtons.length === 2, "both presses");
    await page.evaluate(() => window.dispatchEvent(new FocusEvent("blur")));
    await waitFor(() => desktop.heldKeys.length + desktop.heldButtons.length === 0, "the releases");
    await mouse.up();
    await keyboard.up("Meta");
  });

  await t.test("the keyboard stays with the Mac after a click on the toolbar", async () => {
    await page.getByRole("button", { name: "Show toolbar" }).click();
    await page.getByRole("button", { name: "Mute" }).click();
    await seen();
    await keyboard.press("Space");
    assert.equal(keysOf(await seen()), "space↓ space↑");
  });

  await t.test("a chord opens the toolbar, and leaves nothing held", async () => {
    await keyboard.press("Control+Alt+Shift+KeyM");
    await page.getByRole("button", { name: "Disconnect" }).waitFor();
    await keyboard.press("Escape");
    await page.getByRole("button", { name: "Show toolbar" }).waitFor();
    assert.doesNotMatch(keysOf(await seen()), /escape|\bm↓/);
    assert.deepEqual(desktop.heldKeys, []);
  });
});
