const CONSTANTS = {
    FLOAT: 0x1406,
    FLOAT_VEC2: 0x8b50,
    FLOAT_VEC3: 0x8b51,
    FLOAT_VEC4: 0x8b52,
    FLOAT_MAT3: 0x8b5b,
    FLOAT_MAT4: 0x8b5c,
    SAMPLER_2D: 0x8b5e,
};
const TYPES_BY_KEYWORD = {
    float: 'FLOAT',
    vec2: 'FLOAT_VEC2',
    vec3: 'FLOAT_VEC3',
    vec4: 'FLOAT_VEC4',
    mat3: 'FLOAT_MAT3',
    mat4: 'FLOAT_MAT4',
    sampler2D: 'SAMPLER_2D',
};
// three's built-in shaders declare many uniforms behind preprocessor switches. Only these count as active.
const ACTIVE_UNIFORM_PATTERN =
    /uniform (\w+) (projectionMatrix|viewMatrix|modelViewMatrix|diffuse|opacity|alphaTest|map|mapTransform|quads|sheets|picture|circle|lineColor)(?:\[(\d+)\])?;/g;

function listUniforms(program) {
    const source = program.shaders.map((shader) => shader.source).join('\n');
    const uniforms = [...source.matchAll(ACTIVE_UNIFORM_PATTERN)].map(([, keyword, name, size]) => [
        name,
        { name: size ? `${name}[0]` : name, size: Number(size ?? 1), type: CONSTANTS[TYPES_BY_KEYWORD[keyword]] },
    ]);
    return [...new Map(uniforms).values()];
}

/** A WebGL 2 context that draws nothing, so that three's JavaScript runs in Node. `callCounts` tallies its other calls. */
export function createNullGl() {
    const callCounts = {};
    let nextConstant = 0x10000;
    const members = {
        ...CONSTANTS,
        callCounts,
        drawingBufferWidth: 360,
        drawingBufferHeight: 640,
        getContextAttributes: () => ({ alpha: true }),
        getExtension: () => null,
        getShaderPrecisionFormat: () => ({ precision: 23 }),
        getParameter: (name) =>
            ({
                [gl.VERSION]: 'OpenGL ES 3.0',
                [gl.MAX_VERTEX_ATTRIBS]: 16,
                [gl.VIEWPORT]: [0, 0, 360, 640],
                [gl.SCISSOR_BOX]: [0, 0, 360, 640],
            })[name] ?? 4096,
        createProgram: () => ({ shaders: [] }),
        shaderSource: (shader, source) => Object.assign(shader, { source }),
        attachShader: (program, shader) => program.shaders.push(shader),
        getProgramInfoLog: () => '',
        getShaderInfoLog: () => '',
        getProgramParameter: (program, name) => (name === gl.ACTIVE_UNIFORMS ? listUniforms(program).length : 1),
        getActiveUniform: (program, index) => listUniforms(program)[index],
        getActiveAttrib: () => ({ name: 'position', type: CONSTANTS.FLOAT_VEC3 }),
        getAttribLocation: () => 0,
    };

    function createMember(name) {
        if (/^[A-Z]/.test(name)) {
            return nextConstant++;
        }
        return function countCall() {
            callCounts[name] = (callCounts[name] ?? 0) + 1;
            return {};
        };
    }

    // The proxy is only the prototype, so a member costs a trap on its first use alone.
    const isGlName = (name) => typeof name === 'string' && /^[a-zA-Z]/.test(name) && name !== 'then';
    const gl = Object.setPrototypeOf(
        members,
        new Proxy(
            {},
            {
                get: (_, name) =>
                    isGlName(name)
                        ? Object.defineProperty(members, name, { value: createMember(name), writable: true })[name]
                        : undefined,
            },
        ),
    );

    return gl;
}
