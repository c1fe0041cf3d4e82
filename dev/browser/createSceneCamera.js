import once from 'lodash/once.js';
import { useEffect, useImperativeHandle } from 'react';
import * as THREE from 'three';
import { VIEWPORT_ASPECT } from '../../src/rendering/createViewpoint.js';
import { drawTabletop, TABLE_SIDE_METERS } from './drawTabletop.js';

const FRAME_INTERVAL_MS = 1000 / 30;
// Not the app's nominal value, as on a real phone.
const TRUE_FOV_DEGREES = 63;
const TABLE_REPEAT_COUNT = 5;

function createTableRenderer({ options, phone }) {
    const renderer = new THREE.WebGLRenderer();
    renderer.setPixelRatio(Math.min(2, window.devicePixelRatio));
    renderer.setSize(360, 640);
    const map = new THREE.CanvasTexture(drawTabletop(), THREE.UVMapping, THREE.RepeatWrapping, THREE.RepeatWrapping);
    map.colorSpace = THREE.SRGBColorSpace;
    map.repeat.setScalar(TABLE_REPEAT_COUNT);
    const side = TABLE_SIDE_METERS * TABLE_REPEAT_COUNT;
    const geometry = new THREE.PlaneGeometry(side, side).rotateX(-Math.PI / 2).translate(0, 0, -0.55);
    const table = new THREE.Mesh(geometry, new THREE.MeshBasicMaterial({ map, side: THREE.DoubleSide }));
    const scene = new THREE.Scene().add(table);
    scene.background = new THREE.Color('#d8d2c8');
    const camera = new THREE.PerspectiveCamera(TRUE_FOV_DEGREES, VIEWPORT_ASPECT);
    // expo-gl's camera texture is mirrored.
    camera.projectionMatrix.scale(new THREE.Vector3(-1, 1, 1));

    return function renderTable() {
        const { position, quaternion } = phone.getExposurePose();
        camera.position.fromArray(position);
        camera.quaternion.fromArray(quaternion);
        table.visible = options.surface === 'wood';
        renderer.render(scene, camera);
        return renderer.domElement;
    };
}

function startCameraTexture(gl, renderTable) {
    const texture = gl.createTexture();
    const timer = setInterval(() => {
        const previousTexture = gl.getParameter(gl.TEXTURE_BINDING_2D);
        gl.bindTexture(gl.TEXTURE_2D, texture);
        gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
        gl.pixelStorei(gl.UNPACK_FLIP_Y_WEBGL, false);
        gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, renderTable());
        gl.bindTexture(gl.TEXTURE_2D, previousTexture);
    }, FRAME_INTERVAL_MS);
    return { texture, release: () => clearInterval(timer) };
}

/** Returns a SceneCamera that films a simulated table from the simulated phone. */
export function createSceneCamera({ options, phone, clipRecorder }) {
    const getTableRenderer = once(() => createTableRenderer({ options, phone }));

    async function createTexture({ gl }) {
        if (options.ar === 'noTexture') {
            throw new Error('Option ar is noTexture');
        }
        return startCameraTexture(gl, getTableRenderer());
    }

    return function SceneCamera({ ref, onReady }) {
        useImperativeHandle(ref, () => ({ createTexture, ...clipRecorder }));
        useEffect(() => {
            onReady();
        }, [onReady]);
        return null;
    };
}
