/** Accumulates and solves one Gauss-Newton step of a weighted least-squares problem. */
export class NormalEquations {
    constructor(parameterCount) {
        // Row i holds columns 0 to i, the lower triangle of the symmetric matrix.
        this.rows = Array.from({ length: parameterCount }, (_, index) => new Array(index + 1).fill(0));
        this.vector = new Array(parameterCount).fill(0);
    }

    /** Adds the equation: sum of jacobian[i] * step[indices[i]] = residual. `indices` must be ascending. */
    addEquation(indices, jacobian, residual, weight) {
        const { rows, vector } = this;
        for (let i = 0; i < indices.length; i++) {
            const weighted = weight * jacobian[i];
            const row = rows[indices[i]];
            vector[indices[i]] += weighted * residual;
            for (let j = 0; j <= i; j++) {
                row[indices[j]] += weighted * jacobian[j];
            }
        }
    }

    /** Adds the equations step[firstIndex + i] = residuals[i], each with standard deviation `sigma`. */
    addPrior(firstIndex, residuals, sigma) {
        residuals.forEach((residual, offset) => this.addEquation([firstIndex + offset], [1], residual, sigma ** -2));
    }

    /** Returns the step, or null if the equations do not determine it. The instance cannot be used afterwards. */
    solveStep() {
        const { rows, vector } = this;
        if (!factorizeCholesky(rows)) {
            return null;
        }
        for (let i = 0; i < rows.length; i++) {
            vector[i] = (vector[i] - computeDotProduct(rows[i], vector, i)) / rows[i][i];
        }
        for (let i = rows.length - 1; i >= 0; i--) {
            vector[i] /= rows[i][i];
            for (let j = 0; j < i; j++) {
                vector[j] -= rows[i][j] * vector[i];
            }
        }
        return vector.every(Number.isFinite) ? vector : null;
    }
}

function computeDotProduct(first, second, length) {
    let sum = 0;
    for (let index = 0; index < length; index++) {
        sum += first[index] * second[index];
    }
    return sum;
}

/** Replaces `rows` with its Cholesky factor. Returns false if the matrix is not positive definite. */
function factorizeCholesky(rows) {
    return rows.every((row, i) => {
        for (let j = 0; j < i; j++) {
            row[j] = (row[j] - computeDotProduct(row, rows[j], j)) / rows[j][j];
        }
        row[i] = Math.sqrt(row[i] - computeDotProduct(row, row, i));
        return row[i] > 0;
    });
}
