import { type ComponentType, useEffect, useRef } from 'react';

import type { Position } from '@/services/ArPose';
import type { FakeArPose } from '@dev/fakes/FakeArPose';
import type { FieldSimulator } from '@dev/simulator/FieldSimulator';

const FOCAL_LENGTH_RATIO = 1.05;
const NEAR_PLANE_M = 0.15;
const SPHERE_RADIUS_M = 0.012;
/** The line of sight as a fraction of the height. It is above the middle, clear of the controls. */
const HORIZON_FRACTION = 0.43;
const FLOOR_Y_M = -0.42;

type Project = (position: Position) => { x: number; y: number; scale: number } | null;

/** Returns a perspective projection for a camera that looks level along `yawRadians`. */
function createProjection(
  canvas: HTMLCanvasElement,
  camera: Position,
  yawRadians: number,
): Project {
  const [sine, cosine] = [Math.sin(yawRadians), Math.cos(yawRadians)];
  return (position) => {
    const [x, y, z] = [position.x - camera.x, position.y - camera.y, position.z - camera.z];
    const depthM = x * sine - z * cosine;
    if (depthM < NEAR_PLANE_M) return null;
    const scale = (FOCAL_LENGTH_RATIO * canvas.width) / depthM;
    const screenX = canvas.width / 2 + (x * cosine + z * sine) * scale;
    return { x: screenX, y: canvas.height * HORIZON_FRACTION - y * scale, scale };
  };
}

function fillCircle(
  context: CanvasRenderingContext2D,
  x: number,
  y: number,
  radius: number,
  color: string,
) {
  context.fillStyle = color;
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

/** Draws a wall and a floor, and the speaker that holds the simulated magnet at `origin`. */
function drawRoom(context: CanvasRenderingContext2D, origin: ReturnType<Project>): void {
  const { width, height } = context.canvas;
  context.fillStyle = '#6b665d';
  context.fillRect(0, 0, width, height);
  context.fillStyle = '#40311f';
  context.fillRect(
    0,
    origin ? origin.y - FLOOR_Y_M * origin.scale * 0.85 : height / 2,
    width,
    height,
  );
  if (origin === null) return;
  const { x, y, scale } = origin;
  context.fillStyle = '#1c1d1f';
  context.fillRect(x - 0.2 * scale, y - 0.46 * scale, 0.4 * scale, (0.46 - FLOOR_Y_M) * scale);
  fillCircle(context, x, y, 0.16 * scale, '#0d0d0e');
  fillCircle(context, x, y, 0.14 * scale, '#2c2d30');
  fillCircle(context, x, y - 0.3 * scale, 0.05 * scale, '#2c2d30');
}

/** Returns the preview's camera picture: the spheres in perspective from the moving camera. */
export function createArScene(arPose: FakeArPose, simulator: FieldSimulator): ComponentType {
  function draw(context: CanvasRenderingContext2D): void {
    const seconds = arPose.clock.getUptimeSeconds();
    const camera = simulator.getPosition(seconds);
    // On a recorded walk the camera looks back, to where the new points are.
    const earlier = simulator.getPosition(seconds - 2);
    const backwardYaw = Math.atan2(earlier.x - camera.x, camera.z - earlier.z);
    const project = createProjection(
      context.canvas,
      camera,
      simulator.hasRecordedPoses ? backwardYaw : 0,
    );
    drawRoom(context, simulator.hasRecordedPoses ? null : project({ x: 0, y: 0, z: 0 }));

    const dots = arPose.spheres.flatMap((sphere) => {
      const projected = project(sphere);
      return projected ? { ...sphere, ...projected } : [];
    });
    for (const { x, y, scale, red, green, blue } of dots.sort((a, b) => a.scale - b.scale)) {
      const radius = SPHERE_RADIUS_M * scale;
      fillCircle(context, x, y, radius, `color(srgb ${red} ${green} ${blue})`);
      fillCircle(context, x - radius / 3, y - radius / 3, radius / 3, '#ffffff70');
    }
  }

  return function ArScene() {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    useEffect(() => {
      let frameId = requestAnimationFrame(function drawFrame() {
        const context = canvasRef.current?.getContext('2d');
        if (!context) return;
        context.canvas.width = context.canvas.clientWidth * devicePixelRatio;
        context.canvas.height = context.canvas.clientHeight * devicePixelRatio;
        draw(context);
        frameId = requestAnimationFrame(drawFrame);
      });
      return () => cancelAnimationFrame(frameId);
    }, []);
    return <canvas ref={canvasRef} style={{ width: '100%', height: '100%' }} />;
  };
}
